import { EVENTS, noExemptions, type EventComponent, type EventId, type EventOf } from '../../terms';
import { wordReader } from '../tables/words';

const EVENT_SPELLINGS: Record<EventId, string> = {
  pushup1m: 'pushups pushup pu',
  hrpushup2m: 'hrpushups hrpushup hrpu hrp handrelease handreleasepushups handreleasepushup',
  situp1m: 'situps situp su',
  clrc2m: 'clrc crunch crunches reversecrunch reversecrunches crosslegreversecrunch crosslegreversecrunches',
  plank: '',
  run2mi: 'run 2mile 2miles 2mi twomile',
  hamr: 'shuttles shuttle hamrshuttles shuttlerun hamrrun',
  walk2km: 'walk 2km',
};

/** The columns that rosters and members' own logs share. */
export const TEST_COLUMNS = {
  date: 'testdate dateoftest datetested tested day',
  sex: 'gender mf',
  age: 'ageattest',
  heightIn: 'height ht',
  waistIn: 'waist wc waistcircumference',
  strengthEvent: 'strengthtype',
  strengthValue: 'strengthresult',
  coreEvent: 'coretype',
  coreValue: 'coreresult',
  cardioEvent: 'cardiotype',
  cardioValue: 'cardioresult',
  ...EVENT_SPELLINGS,
};

const eventReader = <C extends EventComponent>(component: C): ((text: string) => EventOf<C>) =>
  wordReader(
    Object.fromEntries(EVENTS[component].map((event) => [event, EVENT_SPELLINGS[event]])) as Record<
      EventOf<C>,
      string
    >,
  );

export const READ_EVENT: { [C in EventComponent]: (text: string) => EventOf<C> } = {
  strength: eventReader('strength'),
  core: eventReader('core'),
  cardio: eventReader('cardio'),
};

export const readSex = wordReader({ male: 'm man', female: 'f woman' });

const readYesNo = wordReader({ true: '1 yes y pass passed', false: '0 no n fail failed' });
export const readFlag = (text: string): boolean => readYesNo(text.replace(/[.,]0+$/, '')) === 'true';

const readComponent = wordReader({
  bodyComp: 'body composition bodycomposition waist whtr',
  strength: '',
  core: '',
  cardio: '',
});

/** "cardio core" or "Cardio, Body composition", as a flag for each component. */
export function readComponents(text: string): Record<ReturnType<typeof readComponent>, boolean> {
  const flags = noExemptions();
  if (/^(no|n|false|0)$/i.test(text)) return flags;
  for (const word of text.replace(/body\s+/gi, 'body').split(/[\s,;/+&|]+/))
    if (word && word !== 'and') flags[readComponent(word)] = true;
  return flags;
}
