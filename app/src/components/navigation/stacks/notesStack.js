import NoteComposeScreen from '../../../screens/notes/NoteComposeScreen';
import NotePinScreen from '../../../screens/notes/NotePinScreen';
import NoteScreen from '../../../screens/notes/NoteScreen';
import NotesScreen from '../../../screens/notes/NotesScreen';

export const notesStack = {
  tabScreens: { Notes: NotesScreen },
  screens: { Note: NoteScreen, NoteCompose: NoteComposeScreen, NotePin: NotePinScreen },
};
