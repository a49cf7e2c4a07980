import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AlertBanner from '@/components/alerts/AlertBanner';
import { useFieldInSight } from '@/hooks/useFieldInSight';
import Header from './Header';
import SyncStrip from './SyncStrip';

const COLUMN = 'w-full max-w-2xl self-center';

/**
 * The frame of every screen. `scroll` pads the children and spaces them 16 px apart; without it they fill the screen,
 * as a list does. `wide` lets a map or a photo use a desktop's whole width. `white` is the ground for forms.
 * `footer` stays within the thumb's reach, above the keyboard. The other props are the Header's.
 */
export default function Screen({ scroll, scrollRef, wide, white, footer, back = true, children, ...header }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isAboveTabBar ? 0 : insets.bottom;
  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  const fieldInSight = useFieldInSight(scroller);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Header back={back} {...header} />
      <AlertBanner className="bg-ink" />
      <SyncStrip />
      <View className={`flex-1 ${white ? 'bg-white' : 'bg-page'}`} style={{ paddingBottom: footer ? 0 : bottom }}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            {...fieldInSight}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`grow gap-4 p-4 ${COLUMN}`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${wide ? '' : COLUMN}`}>{children}</View>
        )}
      </View>
      {Boolean(footer) && (
        <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
          <View className={`gap-2 px-4 py-3 ${COLUMN}`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
