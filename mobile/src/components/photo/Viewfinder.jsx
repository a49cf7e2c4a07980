import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AlertBanner from '@/components/alerts/AlertBanner';
import IconButton from '@/components/controls/IconButton';
import Overlay from '@/components/controls/Overlay';
import { usePosition } from '@/hooks/map/usePosition';
import { raiseResolution } from '@/services/photos/cameraResolution';
import { shoot } from '@/services/photos/photoSources';
import Photo from './Photo';

/** The full-screen camera. `before` is a photo to frame the shot by; a tap lays it over the live picture. */
export default function Viewfinder({ before, onShot, onFail, onClose }) {
  const insets = useSafeAreaInsets();
  const camera = useRef(null);
  const { position } = usePosition();
  const [canShoot, setCanShoot] = useState(false);
  const [hasMissed, setHasMissed] = useState(false);
  const [isLit, setIsLit] = useState(false);
  const [isOverlaid, setIsOverlaid] = useState(false);

  async function pressShutter() {
    setCanShoot(false);
    try {
      onShot(await shoot(camera.current, position));
    } catch {
      setHasMissed(true);
      setCanShoot(true);
    }
  }

  return (
    <Overlay label="Camera" onClose={onClose}>
      <View className="flex-1 bg-ink" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="min-h-14 flex-row items-center px-1">
          <IconButton onDark icon={X} label="Close the camera" onPress={onClose} />
          <Text role="status" className="flex-1 text-center text-base font-semibold text-white">
            {hasMissed ? 'No photo was taken. Try again.' : before && 'Match the “before” photo'}
          </Text>
          <IconButton
            onDark
            icon={isLit ? Flashlight : FlashlightOff}
            label={isLit ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setIsLit(!isLit)}
          />
        </View>
        <AlertBanner />

        <View className="flex-1 items-center justify-center">
          <View ref={raiseResolution} className="aspect-[3/4] max-h-full w-full max-w-2xl overflow-hidden bg-black">
            <CameraView
              ref={camera}
              style={{ flex: 1 }}
              enableTorch={isLit}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setCanShoot(true)}
              onMountError={onFail}
            />
            {isOverlaid && <Photo whole photo={before} className="absolute inset-0 opacity-50" />}
          </View>
        </View>

        <View className="w-full max-w-2xl flex-row items-center self-center px-4 py-3">
          <View className="flex-1 items-start">
            {before && (
              <Pressable
                role="switch"
                aria-checked={isOverlaid}
                aria-label="Overlay the before photo"
                className={`overflow-hidden rounded-xl border-2 active:opacity-70 ${isOverlaid ? 'border-white' : 'border-edge'}`}
                onPress={() => setIsOverlaid(!isOverlaid)}
              >
                <Photo photo={before} className="h-20 w-24" />
                <Text className="py-0.5 text-center text-sm font-semibold text-white">
                  {isOverlaid ? 'Hide' : 'Overlay'}
                </Text>
              </Pressable>
            )}
          </View>
          <Pressable
            role="button"
            aria-label="Shutter"
            disabled={!canShoot}
            className={`h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-60 ${canShoot ? '' : 'opacity-40'}`}
            onPress={pressShutter}
          >
            <View className="flex-1 rounded-full bg-white" />
          </Pressable>
          <View className="flex-1" />
        </View>
      </View>
    </Overlay>
  );
}
