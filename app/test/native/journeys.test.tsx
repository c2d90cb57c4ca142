// The main journeys, key by key.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enter, fakeBackend, launch, pass, pressId, relaunch, sees, shows, startGroup, tab } from './drive';
import { keyboard } from './fake-text-input';
import { goBack, goToBackground, keys, stayAway, systemBack, tap, tapField, textIn, typingIn } from './thumb';

const ROSTER = 'Name,Sex,Age,Height\nAda,F,27,66\nBen,M,27,70\nCal,M,27,70';

describe('Calculate', () => {
  test('a first test is typed down the form with Next, saved with a note, and found in History', async () => {
    await launch();
    await tap('Male', 'radio');
    expect(typingIn()).toBe('Age');
    await keys('27⏎70⏎34.5⏎50⏎48⏎1530');
    await shows('composite', '85.5');
    await keys('⏎');
    await shows('result-composite', '85.5');
    expect(typingIn()).toBeNull();
    await tapField('Note');
    await keys('wimd⌫⌫ndy');
    await tap('Official', 'radio');
    await tap('Save');
    await sees('Saved test');
    expect(await textIn('Note')).toBe('windy');
    await goBack();
    await tab('History');
    await shows('history-row', /85\.5/);
  });

  test('a figure is replaced after a tap, after Next, and after a second tap', async () => {
    await launch();
    await enter({ waist: '40', 'strength-value': '31' });
    await tapField('Waist');
    await keys('34.5⏎49');
    expect([await textIn('Waist'), await textIn(typingIn())]).toEqual(['34.5', '49']);
    await tapField(typingIn());
    await keys('50');
    await shows('composite', '85.5');
  });

  test('a half-typed test is there after the background, and after the system ends the app', async () => {
    const name = await launch();
    await tap('Male', 'radio');
    await keys('27⏎7');
    await stayAway(60_000);
    await keys('0⏎34.');
    await goToBackground();
    await relaunch(name);
    expect([await textIn('Age'), await textIn('Height'), await textIn('Waist')]).toEqual(['27', '70', '34.']);
    await tapField('Waist');
    await keys('34.5⏎50⏎48⏎1530');
    await shows('composite', '85.5');
  });
});

describe('a station', () => {
  test('Next goes down the list, a tap goes back to replace a result, and a restart keeps the place', async () => {
    const name = await launch();
    await startGroup(ROSTER);
    await tap(/^Strength/);
    await keys('30⏎45⏎');
    expect(typingIn()).toBe('Strength: Cal');
    await tap(/^Ben/);
    await keys('46');
    await tap(/^Ben/);
    await keys('47⏎');
    await pass(100);
    await keys('5');
    await goToBackground();
    await relaunch(name);
    await tap('Group test');
    await tap(/3 members/);
    await tap(/^Strength/);
    expect(typingIn()).toBe('Strength: Cal');
    expect(await textIn('Strength: Cal')).toBe('5');
    await keys('52');
    expect(await textIn('Strength: Cal')).toBe('52');
    for (const [member, result] of Object.entries({ Ada: '30', Ben: '47', Cal: '52' }))
      expect(screen.getByRole('button', { name: new RegExp(`^${member}`) })).toHaveTextContent(result, {
        exact: false,
      });
    await keys('⏎');
    expect(typingIn()).toBe('Core: Ada');
  });

  if (Platform.OS === 'android')
    test('Back puts the number pad away, and calling up a member brings it back', async () => {
      await launch();
      await startGroup(ROSTER);
      await tap(/^Strength/);
      await keys('30');
      await systemBack();
      expect(typingIn()).toBeNull();
      await tap(/^Cal/);
      expect(typingIn()).toBe('Strength: Cal');
      await goBack();
      await sees('of 3 members scored');
    });
});

describe('a dialog', () => {
  test('takes the keyboard from the form behind it, and its search ends with Done', async () => {
    await launch();
    await tap('Male', 'radio');
    await keys('27');
    await tap(/^Altitude/);
    expect(typingIn()).toBeNull();
    await tapField('Find by base, or by feet');
    await keys('Pete');
    await goBack('Close');
    expect(screen.queryByTestId('altitude-search')).toBeNull();
    await tap(/^Altitude/);
    await tapField('Find by base, or by feet');
    await keys('6100⏎');
    await shows('altitude', /6,000/);
    expect([typingIn(), await textIn('Age')]).toEqual([null, '27']);
  });

  test('an account is signed in to without the keyboard dropping, and deleted with Go', async () => {
    const deleteAccount = jest.fn(async () => undefined);
    await launch({ backend: fakeBackend({ deleteAccount }) });
    await tab('Settings');
    await tap(/Sign in/);
    await tapField('Email');
    await keys('a@b.org');
    const { hides } = keyboard;
    await keys('⏎');
    expect([typingIn(), keyboard.hides]).toEqual(['Password', hides]);
    await keys('long enough⏎');
    await tap('Delete account');
    await tapField('Password');
    await keys('long enough⏎');
    await sees('Account deleted');
    expect(JSON.stringify(deleteAccount.mock.calls)).toContain('long enough');
  });
});

describe('a clock', () => {
  test('a run with a typed goal goes on through the background, and after Back', async () => {
    await launch();
    await enter();
    await tap('Train');
    await tap(/^Timers/);
    await tap(/2-mile run/);
    await tapField('Goal time (optional)');
    await keys('1600');
    await shows('clock-headline', 'Goal 16:00');
    await tap('Start');
    expect(typingIn()).toBeNull();
    await stayAway(115_000);
    await pass(200);
    await shows('clock', '1:55');
    await goBack();
    await stayAway(60_000);
    await tap(/Running/);
    await shows('clock', '2:55');
  });

  test('a heat times a finish after the background', async () => {
    await launch();
    await startGroup('Name,Sex,Age,Height,Waist,Push-ups,Sit-ups\nBen,M,27,70,38,40,40');
    await tap('Heats');
    await tap('Set up heat');
    await tap('Finish only', 'radio');
    await tap('Done');
    await tap('Start');
    await stayAway(839_300);
    await pass(200);
    await shows('tile', /0:5\d left/);
    await pressId('tile');
    await shows('tile', /14:00Made it/);
  });
});
