export { NoteScreen as default } from '@/screens/notebook/note-screen';
