import type { ScreenRoute } from '../../ui/navigation/routes';

declare module '../../ui/navigation/routes' {
  interface Routes {
    Groups: undefined;
    Group: { groupId: string };
    AddMembers: { groupId: string };
    Station: { groupId: string; station: string };
    GroupResults: { groupId: string };
    GroupMember: { groupId: string; memberId: string };
  }
}

export const ROUTES: ScreenRoute[] = [
  {
    name: 'Groups',
    path: 'groups',
    title: 'Group tests',
    load: async () => (await import('./groups-screen')).GroupsScreen,
  },
  {
    name: 'Group',
    path: 'groups/:groupId',
    title: 'Group test',
    load: async () => (await import('./group-screen')).GroupScreen,
  },
  {
    name: 'AddMembers',
    path: 'groups/:groupId/add',
    title: 'Add members',
    load: async () => (await import('./add-members-screen')).AddMembersScreen,
  },
  {
    name: 'Station',
    path: 'groups/:groupId/enter/:station',
    title: 'Enter results',
    load: async () => (await import('./station-screen')).StationScreen,
  },
  {
    name: 'GroupResults',
    path: 'groups/:groupId/results',
    title: 'Group results',
    load: async () => (await import('./results-screen')).GroupResultsScreen,
  },
  {
    name: 'GroupMember',
    path: 'groups/:groupId/member/:memberId',
    title: 'Member',
    load: async () => (await import('./member-screen')).GroupMemberScreen,
  },
];
