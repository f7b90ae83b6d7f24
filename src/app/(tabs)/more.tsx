import MoreScreen from '@/features/more/more-screen';
import { createTab } from '@/features/navigation/create-tab';

export default createTab(MoreScreen);
