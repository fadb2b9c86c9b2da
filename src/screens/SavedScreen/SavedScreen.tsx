import ScreenFrame from '@/components/ScreenFrame';

export default function SavedScreen() {
  return <ScreenFrame />;
}
