import { ideaFinder } from '../tables/ideas';

/** What the words of a heading can mean, in the order in which they are looked for. */
const PATTERNS = {
  /** How a value is written. */
  format:
    '(if|as|when) (required|needed|applicable|any)|optional|m f|y n|yes no|(h )?m?m ss|min sec|0 (to )?4|((yy|yyyy|mmm?|mon|dd) ?){2,3}|max reps|ft in',
  /** Not a result of this test. */
  aside:
    'expect(ed)?|goal|target|needed|required|prev(ious)?|prior|(min(imums?)? )?(value )?met|minimums?|max(imum)?|due|next|expir\\w*|fsq|eligible|prorated|risk|tier 2 flag',
  shortRun: '1.5 ?mi(les?)?( run)?',
  twoMiles: '(2|2.0|two) ?(mi(les?)?|mr)',
  twoKm: '(2|2.0|two) ?(km|k|kilomet(er|re)s?)',
  twentyMetres: '20 ?(m|met(er|re)s?)',
  oneMinute: '(1|one) ?(m|mins?|minutes?)|60 ?(s|secs?|seconds)',
  twoMinutes: '(2|two) ?(m|mins?|minutes?)|120 ?(s|secs?|seconds)',
  metric: 'cm|m|km|centimet(er|re)s?|met(er|re)s?',
  dnf: 'dnf|(did ?not|didn t|not) ?(finish(ed)?|complete)',
  finished: 'finish(ed)?|completed?|incomplete|quit|stopped',
  handRelease: '(hr|h r|hand ?release) ?(push ?ups?|pu|p u)|hrpu?s?|hand ?release',
  pushUps: 'push ?ups?|pus?|p u',
  crunches: '((cross(ed)? ?leg(ged)?|cl) ?)?((reverse|rev) ?)?crunch(es)?|clrcs?',
  sitUps: 'sit ?ups?|sus?|s u',
  plank: '(forearm ?)?planks?( hold)?',
  level: 'level|lvl',
  shuttle: 'shuttle(?! ?run)',
  hamr: '(hamr|shuttle) ?run|hamr|shuttles|beep|high aerobic multi shuttle run',
  run: 'run',
  walk: 'walk',
  whtr: 'whtr|w ht ?r|(waist (to )?height )?ratio|waist to height',
  bodyFat: 'body ?fat|bfa?|fat|tier 2',
  bodyComp: 'body ?comp(osition)?|bca?',
  points: 'points?|pts|scores?',
  strength: '(muscular ?)?strength|upper body',
  cardio: 'cardio(respiratory|vascular)?( endurance)?|aerobic',
  core: 'core( endurance)?|(muscular )?endurance',
  waist: 'waist( ?circumference| size)?|wcm?|ac|abdominal circumference|abdomen',
  height: 'height|ht|hgt',
  birth: 'dob|d o b|birth( ?day)?|born',
  date: 'date( taken)?|day|tested',
  age: 'age',
  sex: 'sex|gender',
  altitude: 'alt(itude)?|elev(ation)?',
  feet: 'ft|feet',
  exempt: 'exempt(ed|ions?)?( components?)?|waivers?|waived',
  profile: '(af )?(form )?469|profile|medical',
  chart: 'chart',
  specwar: '(af)?spec ?war|eod|special warfare',
  first: 'first|given',
  last: 'last|surname|family',
  middle: 'middle( initial)?|mi',
  name: '(full ?)?names?',
  person: 'members?|airman|airmen|participant|trainee|cadet|recruit|applicant',
  rank: 'rank|grade',
  flight: 'flight|flt',
  band: 'group|band|bracket|range',
  category: 'category|rating|pass fail',
  note: 'notes?|comments?|remarks?',
  event: 'events?|type|kind|exercise|option',
  total: 'total|composite|overall|final',
  average: 'average|avg|mean',
  result: 'results?',
  value: 'reps?|repetitions|count|value|time|measure(ment|d)?|reading|actual|raw|number|performance',
  one: '1( st)?',
  two: '2( nd)?',
  three: '3( rd)?',
  four: '4( th)?',
  noise:
    'pfra|pfa|pft|pt|fa|fitness|physical|readiness|test|assessment|timed|of|the|at|on|in|inch(es)?|yrs|years|percent(age)?|pct|s|secs?|seconds|mins?|minutes',
};

export type Idea = keyof typeof PATTERNS;

export const ideasIn = ideaFinder(PATTERNS);
