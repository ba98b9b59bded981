import Tablet from 'lucide-react-native/icons/tablet';

import { StatusScreen } from './StatusScreen';

export function TabletRequiredScreen() {
  return (
    <StatusScreen
      icon={Tablet}
      title="Tablet required"
      message="The knobs and sliders need room. Install Faceplate on an iPad or an Android tablet."
    />
  );
}
