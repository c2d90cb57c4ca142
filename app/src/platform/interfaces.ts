// What each pair of native and web siblings exports. A new pair gets a line in `Pairs`.
import type { CalendarDate } from '@pfra/core/dates';
import type { CalendarEvent } from '@pfra/core/training/calendar';
import type { Sound } from '@pfra/core/training/programs';
import type { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type {
  GestureResponderEvent,
  PressableProps as NativePressableProps,
  StyleProp,
  ScrollView,
  ScrollViewProps,
  TextInput,
  TextInputProps,
  View,
  ViewProps,
  ViewStyle,
} from 'react-native';
import type { Feed, LiveTextProps, LiveViewProps } from './live-types';
import type { Secrets, Storage } from './storage-types';

export interface DatePickerProps {
  label: string;
  value: CalendarDate | null;
  /** Where the picker opens when there is no value. */
  opensOn: CalendarDate;
  onChange(date: CalendarDate | null): void;
  color: string;
  testID?: string;
}

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TapPadProps extends Pick<PressableProps, 'style' | 'children' | 'testID' | 'aria-label'> {
  /** It takes the rest of its row. */
  fills?: boolean;
  onPress(): void;
}

export interface LongListProps<T> {
  items: readonly T[];
  keyOf(item: T): string;
  row(item: T, index: number): ReactElement;
  /** How many rows the first frame has. */
  first: number;
  header: ReactElement;
  footer?: ReactElement;
  style: StyleProp<ViewStyle>;
}

export interface LiftedProps extends ViewProps {
  /** How much empty room at its foot the keyboard may cover, such as the home bar's. */
  spare: number;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** A phone opens the system's event editor. A browser downloads the event as a file. */
export type AddToCalendar = (event: CalendarEvent, fileName: string, nowMs: number) => Promise<void>;

export interface Speaker {
  /** Browsers allow sound only after a tap, so call it in one. */
  wake(): void;
  /** Sounds are heard in silent mode until the returned function is called, which frees what plays them. */
  hold(): Stop;
  /** The sound, and a buzz with it. */
  play(sound: Sound): void;
  /** Whether the browser holds sound back until the next tap. */
  isSilenced(): boolean;
}

export interface Reminder {
  id: string;
  atMs: number;
  title: string;
  body: string;
}

/** Notifications that the phone itself shows at a set time. */
export interface Notifier {
  /** It never asks. */
  isAllowed(): Promise<boolean>;
  /** Asks for permission where the system still lets it, and says whether it is given. */
  ask(): Promise<boolean>;
  /** These, soonest first, take the place of all that were set before. */
  replace(reminders: Reminder[]): Promise<void>;
}

/** Call it on each press. It says whether the press counts. */
export type TapGuard = (event?: GestureResponderEvent) => boolean;

/** The colours of the system's light or dark scheme. They hold while `declaration` is rendered. */
export interface Scheme<P> {
  usePalette(): P;
  declaration: ReactNode;
  /** Where one palette serves both schemes, so that its styles can be made ahead. */
  only?: P;
}

export type CameraFault = 'refused' | 'missing';

export interface CameraProps {
  /** Called for each QR code in each picture. */
  onCode(text: string): void;
  onFault(fault: CameraFault): void;
}

export interface ChartLineProps {
  /** In points, from the plot's top left. */
  corners: readonly { x: number; y: number }[];
  color: string;
  width: number;
}

export interface ChartFrameProps extends Pick<ChartLineProps, 'corners'> {
  /** Of the plot. */
  width: number;
  height: number;
  children: ReactNode;
}

export interface ContainedProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export type FieldRef = (input: TextInput | null) => void;

/** The props that make a TextInput show a slot's text. */
export type LiveValue = Pick<TextInputProps, 'value'> & { ref: Ref<TextInput> };

type Stop = () => void;

/** An export that is not declared is an error too. */
type Exactly<Declared, Module> = Declared & Record<Exclude<keyof Module, keyof Declared>, never>;

/** Compiles only if both siblings fit. Declare functions as properties: the parameters of a method are checked loosely. */
type Pair<Native extends Exactly<Declared, Native>, Web extends Exactly<Declared, Web>, Declared> = Declared;

export type Pairs = [
  Pair<
    typeof import('./announcer'),
    typeof import('./announcer.web'),
    /** A SpokenAlert goes inside whatever has the alert role. */
    Record<'Announcer' | 'SpokenAlert', ComponentType<{ message: string }>>
  >,
  Pair<
    typeof import('./browser'),
    typeof import('./browser.web'),
    { openPage: (url: string) => Promise<void> }
  >,
  Pair<
    typeof import('./browser-back'),
    typeof import('./browser-back.web'),
    /** While the component is mounted, a browser's Back calls this and does not leave the screen. */
    { useBrowserBack: (onBack: () => void) => void }
  >,
  Pair<
    typeof import('./calendar'),
    typeof import('./calendar.web'),
    { addToCalendar: AddToCalendar; FILES_OPEN_IN_CALENDAR: boolean }
  >,
  Pair<
    typeof import('./camera'),
    typeof import('./camera.web'),
    /** It asks for the camera as it is mounted, and fills its parent. */
    { Camera: ComponentType<CameraProps> }
  >,
  Pair<
    typeof import('./chart-line'),
    typeof import('./chart-line.web'),
    /** The line goes in an Svg, and that in the frame. */
    { ChartFrame: ComponentType<ChartFrameProps>; ChartLine: ComponentType<ChartLineProps> }
  >,
  Pair<
    typeof import('./containment'),
    typeof import('./containment.web'),
    {
      /** For an absolutely placed box whose size is given: a change inside it lays nothing else out. */
      CONTAINED: object;
      /** The same for a box as high as its content, except when that height changes. */
      Contained: ComponentType<ContainedProps>;
      /**
       * The views inside are painted together, which is quicker. So there the parent of an absolutely placed
       * view, and a sibling that lies over it, must themselves say `position: 'relative'`.
       */
      ONE_LAYER: object;
    }
  >,
  Pair<
    typeof import('./date-picker'),
    typeof import('./date-picker.web'),
    { DatePicker: ComponentType<DatePickerProps> }
  >,
  Pair<
    typeof import('./files'),
    typeof import('./files.web'),
    {
      sendFile: (file: OutgoingFile) => Promise<void>;
      pickFile: () => Promise<PickedFile | null>;
      forgetCopies: () => void;
    }
  >,
  Pair<
    typeof import('./first-paint'),
    typeof import('./first-paint.web'),
    {
      /** For what depends on stored data. It is unseen until `showStored`, unless nothing can be stored yet. */
      FROM_STORE: Pick<ViewStyle, 'opacity'>;
      /** Added to either style, for what is seen sooner once the drawn form shows a score. */
      FROM_SCORER: Pick<ViewStyle, 'opacity'>;
      /** For what is true only of a member with nothing stored. */
      ON_FIRST_VISIT: Pick<ViewStyle, 'opacity'>;
      showStored: () => void;
    }
  >,
  Pair<
    typeof import('./fonts'),
    typeof import('./fonts.web'),
    { NUMERAL_FONT: string; scalable: (points: number) => number }
  >,
  Pair<typeof import('./ids'), typeof import('./ids.web'), { newId: () => string }>,
  Pair<typeof import('./keep-awake'), typeof import('./keep-awake.web'), { keepAwake: () => Stop }>,
  Pair<
    typeof import('./keyboard'),
    typeof import('./keyboard.web'),
    {
      KeyboardProvider: ComponentType<{ children: ReactNode }>;
      /** Its content ends above the keyboard. It must start at the top of the window, and sets its own bottom padding. */
      KeyboardFrame: ComponentType<LiftedProps>;
      /** It rises with the keyboard. */
      KeyboardRider: ComponentType<LiftedProps>;
      /** For use inside a KeyboardFrame. */
      FormScrollView: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
      /** A form with the first style keeps room for one field, at the cost of the views with the second. */
      KEEPS_ROOM: ViewStyle | undefined;
      GIVES_WAY: ViewStyle | undefined;
      /** Puts the keyboard away as the caller is mounted. */
      useKeyboardAway: () => void;
      /** Calls back each time that the keyboard has risen, and the frames have shrunk. */
      onKeyboardShown: (listener: () => void) => Stop;
      /** Gives a field the focus, with the keyboard up. */
      focusField: (input: TextInput) => void;
    }
  >,
  Pair<
    typeof import('./installing'),
    typeof import('./installing.web'),
    /** Null where the app is installed already. */
    { howToInstall: () => 'homeScreen' | 'menu' | null }
  >,
  Pair<
    typeof import('./leaving'),
    typeof import('./leaving.web'),
    /** Calls back when a field loses the focus, and when the app is hidden. */
    { onLeave: (listener: () => void) => Stop }
  >,
  Pair<
    typeof import('./legacy-store'),
    typeof import('./legacy-store.web'),
    { readLegacyStores: () => Promise<(string | Uint8Array)[]> }
  >,
  Pair<
    typeof import('./live'),
    typeof import('./live.web'),
    {
      LiveText: ComponentType<LiveTextProps>;
      LiveView: ComponentType<LiveViewProps>;
      useLiveValue: (feed: Feed, slot: string, ref: FieldRef) => LiveValue;
    }
  >,
  Pair<
    typeof import('./long-list'),
    typeof import('./long-list.web'),
    { LongList: <T>(props: LongListProps<T>) => ReactElement }
  >,
  Pair<
    typeof import('./navigators'),
    typeof import('./navigators.web'),
    {
      createBottomTabNavigator: typeof createBottomTabNavigator;
      createNativeStackNavigator: typeof createNativeStackNavigator;
    }
  >,
  Pair<
    typeof import('./network'),
    typeof import('./network.web'),
    { isOnline: () => Promise<boolean>; onConnectionChange: (listener: (online: boolean) => void) => Stop }
  >,
  Pair<
    typeof import('./palette'),
    typeof import('./palette.web'),
    { followScheme: <P extends object>(light: P, dark: P) => Scheme<P> }
  >,
  Pair<
    typeof import('./pointer'),
    typeof import('./pointer.web'),
    {
      SIDEWAYS_DRAG: ViewStyle & { touchAction?: string };
    }
  >,
  Pair<
    typeof import('./pressable'),
    typeof import('./pressable.web'),
    /** It shows that it is pressed. */
    { Pressable: ComponentType<PressableProps> }
  >,
  Pair<
    typeof import('./print'),
    typeof import('./print.web'),
    { printHtml: (html: string) => Promise<void> }
  >,
  Pair<
    typeof import('./quiet'),
    typeof import('./quiet.web'),
    { whenQuiet: () => Promise<void>; MAKES_TABS_AHEAD: boolean }
  >,
  Pair<typeof import('./reminders'), typeof import('./reminders.web'), { notifier: Notifier | null }>,
  Pair<
    typeof import('./second-tap'),
    typeof import('./second-tap.web'),
    /** For `forMs` after a tap, another within `reach` points of it does nothing. */
    { createTapGuard: (reach: number, forMs: number) => TapGuard }
  >,
  Pair<typeof import('./secrets'), typeof import('./secrets.web'), { secrets: Secrets }>,
  Pair<
    typeof import('./selection'),
    typeof import('./selection.web'),
    { selectOnTap: (text?: string) => TextInputProps; selectAll: (input: TextInput, length?: number) => void }
  >,
  Pair<
    typeof import('./share-image'),
    typeof import('./share-image.web'),
    { shareImage: (view: View, name: string) => Promise<void> }
  >,
  Pair<typeof import('./sounds'), typeof import('./sounds.web'), { openSpeaker: () => Speaker }>,
  Pair<
    typeof import('./storage'),
    typeof import('./storage.web'),
    { createStorage: (name?: string) => Storage }
  >,
  Pair<
    typeof import('./tap-pad'),
    typeof import('./tap-pad.web'),
    {
      /** A button that counts every tap, even while another finger is on another one. */
      TapPad: ComponentType<TapPadProps>;
      /** Goes around the pads and whatever scrolls them. It fills its parent. */
      TapPads: ComponentType<{ children: ReactNode }>;
    }
  >,
  Pair<
    typeof import('./updates'),
    typeof import('./updates.web'),
    { watchForUpdates: (onReady: (apply: () => void) => void) => void; reloadApp: () => boolean }
  >,
];
