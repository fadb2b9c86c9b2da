import ScreenFrame from '@/components/ScreenFrame';

export default function MapScreen() {
  return <ScreenFrame />;
}
