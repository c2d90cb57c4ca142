import { expect, test } from './support/app';
import { startGroup } from './support/group';

const HEAD = 'Name,Rank,Flight,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run';
const ROSTER = `${HEAD},Altitude group
Member 1,SSgt,Alpha,M,27,70,34.5,50,48,15:30,
Member 2,SrA,Alpha,M,27,70,34.5,50,48,15:30,4
Member 3,A1C,Alpha,M,27,70,34.5,50,48,18:30,
Member 4,TSgt,Alpha,M,27,70,34.5,10,48,15:30,
Member 5,SrA,Bravo,M,27,70,42,50,48,15:30,
Member 6,SrA,Bravo,M,27,70,34.5,35,48,19:50,
Member 7,Capt,Bravo,M,27,70,34.5,30,48,19:50,
Member 8,SrA,Bravo,M,27,70,34.5,35,40,19:50,
Member 9,MSgt,Bravo,M,27,70,34.5,65,60,13:00,
Member 10,Amn,Bravo,M,27,70,34.5,50,48,,`;

test('the results show all five who failed', async ({ app }) => {
  await app.page.goto(`${await startGroup(app, ROSTER)}/results`);
  await expect(app.id('summary')).toContainText('Unsatisfactory5');
  await app.choose(/^(Failed|Missed)/);
  await expect(app.id('member-row')).toHaveCount(5);
});
