import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { t } from '../i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Spacer, TopEdge } from './TopEdge';
import type { Slideshow } from './useSlideshow';

export function SlideshowBar({ slideshow }: { slideshow: Slideshow }) {
  const { isPlaying, seconds } = slideshow;
  return (
    <TopEdge>
      <Spacer />
      <IconButton
        tone="overlay"
        glyph={isPlaying ? Pause : Play}
        label={isPlaying ? t('slideshow.pause') : t('slideshow.resume')}
        onPress={isPlaying ? slideshow.onTouch : slideshow.start}
      />
      <Button
        tone="overlay"
        size="small"
        label={t('slideshow.pace', { seconds })}
        aria-label={t('slideshow.paceLabel', { seconds })}
        onPress={slideshow.changePace}
      />
      <IconButton tone="overlay" glyph={X} label={t('slideshow.stop')} onPress={slideshow.stop} />
    </TopEdge>
  );
}
