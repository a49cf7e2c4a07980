import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';
import { useSession } from '@/contexts/SessionContext';
import { log } from '@/utils/logger';

const SOUND = require('../../../assets/alert.wav');

const BUZZ = { normal: [0, 400], urgent: [0, 400, 200, 400, 200, 400] };

// Alerts that come this close together are one banner, and one chime.
const QUIET_MS = 3000;

/** Sounds and vibrates as the person's preferences say, whenever `alerts` gains one. */
export function useChime(alerts) {
  const { notifications } = useSession().user;
  const player = useAudioPlayer(SOUND);
  const last = useRef({ ids: new Set(), at: 0 });

  useEffect(() => {
    // A chime must not stop the music or the call that is playing, nor sound on a silenced phone.
    setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false }).catch(log.warn);
  }, []);

  useEffect(() => {
    const fresh = alerts.filter(({ id }) => !last.current.ids.has(id));
    last.current.ids = new Set(alerts.map(({ id }) => id));
    if (fresh.length === 0 || Date.now() - last.current.at < QUIET_MS) return;
    last.current.at = Date.now();
    if (notifications.vibrate)
      Vibration.vibrate(fresh.some(({ priority }) => priority === 'urgent') ? BUZZ.urgent : BUZZ.normal);
    if (notifications.sound) player.seekTo(0).then(() => player.play(), log.warn);
  }, [alerts, notifications, player]);
}
