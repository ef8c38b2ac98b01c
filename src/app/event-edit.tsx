export { EventEditScreen as default } from '@/features/events/event-edit-screen';
