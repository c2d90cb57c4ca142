import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView, GIVES_WAY, KeyboardFrame, KEEPS_ROOM } from '../../platform/keyboard';
import { IconButton } from '../controls/button';
import { LAYOUT, Row } from '../controls/layout';
import { useNav } from './routes';
import { Heading } from '../controls/text';
import { OnSlab, themedStyles } from '../controls/theme';
import { PAGE_WIDTH, SLAB, SPACE } from '../controls/tokens';

/** What the shell tells each screen: whether it is a tab, and any notice that every screen must show. */
export const FrameContext = createContext<{ isTab: boolean; banner: ReactNode }>({
  isTab: true,
  banner: null,
});

export interface ScreenProps {
  title: string;
  /** IconButtons beside the title. */
  actions?: ReactNode;
  /** Stays in view, on the slab under the title. */
  board?: ReactNode;
  /** Stays in view at the foot: the screen's main action. */
  footer?: ReactNode;
  /** Uses a wide window's whole width, for Columns or a table. */
  wide?: boolean;
  /** The children scroll themselves, as a long list does. */
  list?: boolean;
  /** It is made to fit a phone without scrolling, so it leaves little room at its foot. */
  snug?: boolean;
  /** The board is drawn a frame before the rest, which is long. */
  boardFirst?: boolean;
  /** Each change of it scrolls back to the top. */
  restart?: number;
  children?: ReactNode;
}

export function Screen({
  title,
  actions,
  board,
  footer,
  wide,
  list,
  snug,
  boardFirst,
  restart,
  children: given,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNav();
  const { isTab, banner } = useContext(FrameContext);
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (restart) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [restart]);
  const children = useDeferredValue(true, !boardFirst) && given;
  const page = [styles.page, wide && styles.widePage];
  // A form scrolls under the home bar. A footer or a list stops short of it.
  const spare = !isTab && (footer || list) ? insets.bottom : 0;
  // The board is cut short where the keyboard would leave a form no room. A list's board may hold the field itself.
  const yielding = !list && GIVES_WAY;
  return (
    <KeyboardFrame role="main" spare={spare} style={styles.screen}>
      <OnSlab>
        <View style={[styles.slab, yielding, { paddingTop: insets.top }]}>
          <View style={[page, yielding]}>
            <Row wrap gap="xs" style={[styles.bar, !isTab && styles.barWithBack]}>
              <Row gap="xs" style={LAYOUT.grow}>
                {!isTab && (
                  <IconButton repeats label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
                )}
                <Heading level={1} style={LAYOUT.grow}>
                  {title}
                </Heading>
              </Row>
              {actions}
            </Row>
            {board && <View style={[styles.board, yielding]}>{board}</View>}
          </View>
        </View>
      </OnSlab>
      {banner}
      {list ? (
        <View style={[page, LAYOUT.fill, !footer && { paddingBottom: spare }]}>{children}</View>
      ) : (
        <FormScrollView
          ref={scroller}
          tabIndex={0}
          style={KEEPS_ROOM}
          contentContainerStyle={[
            page,
            styles.content,
            snug && styles.snug,
            !isTab && !footer && { paddingBottom: insets.bottom + SPACE.xl },
          ]}
        >
          {children}
        </FormScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: spare }]}>
          <View style={[page, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  slab: { backgroundColor: SLAB.ground, borderBottomWidth: 1, borderBottomColor: SLAB.line },
  page: { width: '100%', maxWidth: PAGE_WIDTH.narrow, alignSelf: 'center' },
  widePage: { maxWidth: PAGE_WIDTH.wide },
  bar: { minHeight: 52, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  barWithBack: { paddingLeft: SPACE.xs },
  board: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  content: { gap: SPACE.sm, padding: SPACE.sm, paddingBottom: SPACE.xl },
  snug: { paddingBottom: SPACE.xs },
  footer: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.panel },
  footerContent: { gap: SPACE.sm, padding: SPACE.sm },
}));
