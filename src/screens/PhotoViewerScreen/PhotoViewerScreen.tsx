import ScreenFrame from '@/components/ScreenFrame';

export default function PhotoViewerScreen() {
  return <ScreenFrame />;
}
