import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    People: undefined;
    AddPerson: undefined;
    Person: { personId: string };
    EditPerson: { personId: string };
    PickPeople: { groupId: string };
    GroupAges: { groupId: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'People',
    path: 'people',
    title: 'People',
    load: async () => (await import('./people-screen')).PeopleScreen,
  },
  {
    name: 'AddPerson',
    path: 'people/add',
    title: 'Add a person',
    load: async () => (await import('./add-person-screen')).AddPersonScreen,
  },
  {
    name: 'Person',
    path: 'people/:personId',
    title: 'Person',
    load: async () => (await import('./person-screen')).PersonScreen,
  },
  {
    name: 'EditPerson',
    path: 'people/:personId/edit',
    title: 'Edit person',
    load: async () => (await import('./edit-person-screen')).EditPersonScreen,
  },
  {
    name: 'PickPeople',
    path: 'groups/:groupId/pick',
    title: 'Pick from your roster',
    load: async () => (await import('./pick-people-screen')).PickPeopleScreen,
  },
  {
    name: 'GroupAges',
    path: 'groups/:groupId/ages',
    title: 'Ages',
    load: async () => (await import('./group-ages-screen')).GroupAgesScreen,
  },
];
