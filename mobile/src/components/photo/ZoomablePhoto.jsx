import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import IconButton from '@/components/controls/IconButton';
import Photo from './Photo';

const MAX_SCALE = 8;

/** Fills its parent. It zooms by pinch or double tap, and by a button, since gloves cannot pinch. */
export default function ZoomablePhoto({ photo, label }) {
  const [frame, setFrame] = useState(null);
  const zoom = useRef(null);

  function stepZoom() {
    const { scale } = zoom.current.getState();
    if (scale > MAX_SCALE * 0.9) zoom.current.reset();
    else zoom.current.zoom(scale * 2);
  }

  // A photo that is still queued has no known size.
  const size = frame && (photo.width ? fitContainer(photo.width / photo.height, frame) : frame);
  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
    >
      {size && (
        <ResumableZoom
          key={`${photo.id} ${frame.width} ${frame.height}`}
          ref={zoom}
          extendGestures
          maxScale={MAX_SCALE}
        >
          <Photo whole photo={photo} label={label} style={size} />
        </ResumableZoom>
      )}
      <IconButton
        onDark
        icon={ZoomIn}
        label={`Zoom ${label}`}
        className="absolute bottom-2 right-2 bg-ink/80"
        onPress={stepZoom}
      />
    </View>
  );
}
