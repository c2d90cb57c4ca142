import { launch, press, sees, shows, typeIn } from './drive';

test('a person joins the roster, starts a test with it, and has that test on their page', async () => {
  await launch();
  await press('Group test');
  await press(/^People/);
  await press('Add a person');
  await typeIn('Name', 'Member 1');
  await press('Female', 'radio');
  await typeIn('Age', '30');
  await press('Plank', 'radio');
  await press('Add to roster');
  await sees('No test yet');
  await press('Back');
  await press(/^Roster/);
  await press('The whole roster (1)', 'radio');
  await press('Start group test');
  await sees('of 1 member scored');
  await press('Back');
  await shows('today-group', /1 member · 0 scored/);
  await press(/^People/);
  await press(/^Member 1/);
  await shows('person-details', /30 on 6 Jan 2027.*Push-ups, Plank, Run/);
  await shows('member-row', /6 Jan 2027.*Pending/);
});
