import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { Pressable, Text, View } from 'react-native';
import IconButton from '@/components/controls/IconButton';
import { useOverlay } from '@/components/controls/Overlay';
import { colors } from '@/styles/colors';
import { bannerWords, isOneTicket } from './bannerWords';

/** { alerts, follow, dismiss } while there are new alerts. */
export const NewsContext = createContext(null);

function Banner({ alerts, follow, dismiss, className = '' }) {
  const { isCovered, close } = useOverlay();
  if (!useIsFocused() || isCovered) return null;
  const { urgent, lead, title, note } = bannerWords(alerts);

  function leave() {
    close?.();
    follow();
  }

  return (
    <View className={`px-2 pb-2 ${className}`}>
      <View
        role="alert"
        className={`w-full max-w-2xl flex-row items-center self-center rounded-2xl ${urgent ? 'bg-danger-pale' : 'bg-tint'}`}
      >
        <Pressable
          role="button"
          aria-label={['New alert', lead, title, note].filter(Boolean).join('. ')}
          onPress={leave}
          className="flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
        >
          <View className={`h-10 w-10 items-center justify-center rounded-full ${urgent ? 'bg-danger' : 'bg-ink'}`}>
            <BellRing size={22} color={colors.white} />
          </View>
          <View className="flex-1">
            <Text
              numberOfLines={isOneTicket(alerts) ? undefined : 1}
              className={`text-sm font-semibold ${urgent ? 'text-danger' : 'text-body'}`}
            >
              {lead}
            </Text>
            <Text numberOfLines={1} className="text-base font-bold text-ink">
              {title}
            </Text>
            {Boolean(note) && (
              <Text numberOfLines={2} className="text-sm text-body">
                {note}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton icon={X} label="Dismiss" onPress={dismiss} />
      </View>
    </View>
  );
}

/** Every screen and overlay has one, and the one in front shows. It takes room of its own, so that it covers nothing. */
export default function AlertBanner(props) {
  const news = useContext(NewsContext);
  return news && <Banner {...news} {...props} />;
}
