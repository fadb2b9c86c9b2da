import ScreenFrame from '@/components/ScreenFrame';

export default function PlacePickerScreen() {
  return <ScreenFrame />;
}
