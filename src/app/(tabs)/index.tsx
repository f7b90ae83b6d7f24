import CalendarScreen from '@/features/calendar/calendar-screen';
import { createTab } from '@/features/navigation/create-tab';

export default createTab(CalendarScreen);
