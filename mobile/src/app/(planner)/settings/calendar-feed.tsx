export { CalendarFeedScreen as default } from '@/features/settings/calendar-feed-screen';
