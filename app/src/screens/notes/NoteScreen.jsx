import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import NoteDetail from '../../components/notes/NoteDetail';
import { useCachedData } from '../../hooks/useCachedData';
import { noteStore } from '../../store/noteStore';

const NoteScreen = ({ route }) => {
  const source = useCachedData(noteStore, { id: route.params.id });
  return (
    <Screen title="Note">
      <Loaded source={source}>{(note) => <NoteDetail note={note} />}</Loaded>
    </Screen>
  );
};

export default NoteScreen;
