import { View } from 'react-native';
import { editUnsentNote, useUnsentNotes } from '../../store/noteOutboxStore';
import AppText from '../common/AppText';
import NoteCard from './NoteCard';

/** The drafts and queued notes on this device. A queued one may be in flight, so it is read-only. */
const UnsentNotes = () => {
  const notes = useUnsentNotes();
  if (notes.length === 0) return null;
  return (
    <View>
      <AppText variant="overline" role="heading" className="px-4 py-2">
        Not sent yet
      </AppText>
      {notes.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          onPress={note.state === 'queued' ? undefined : () => editUnsentNote(note)}
        />
      ))}
    </View>
  );
};

export default UnsentNotes;
