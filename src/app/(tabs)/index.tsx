import CalendarScreen from '@/features/calendar/calendar-screen';
import { asTab } from '@/features/navigation/as-tab';

export default asTab(CalendarScreen);
