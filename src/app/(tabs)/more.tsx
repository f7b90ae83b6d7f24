import MoreScreen from '@/features/more/more-screen';
import { asTab } from '@/features/navigation/as-tab';

export default asTab(MoreScreen);
