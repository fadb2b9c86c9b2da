import ScreenFrame from '@/components/ScreenFrame';

export default function PlaceDetailScreen() {
  return <ScreenFrame />;
}
