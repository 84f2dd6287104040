import { View } from 'react-native';
import ChipRow from '../../components/common/ChipRow';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import NoteCard from '../../components/notes/NoteCard';
import UnsentNotes from '../../components/notes/UnsentNotes';
import { usePagedList } from '../../hooks/usePagedList';
import { openScreen } from '../../services/navigation';
import { noteListStore, openNote } from '../../store/noteStore';

const FOLDERS = [
  {
    value: 'inbox',
    label: 'Inbox',
    empty: {
      icon: 'note-text-outline',
      title: 'No notes yet',
      message: 'Short messages from colleagues show up here.',
    },
  },
  {
    value: 'sent',
    label: 'Sent',
    empty: {
      icon: 'send-outline',
      title: 'No sent notes',
      message: 'Notes that you send are kept here, with who has read them.',
    },
  },
  {
    value: 'scheduled',
    label: 'Scheduled',
    empty: {
      icon: 'clock-outline',
      title: 'No scheduled notes',
      message: 'Give a note a send time, and it waits here until then.',
    },
  },
];

const openComposer = () => openScreen('NoteCompose');

const NotesScreen = ({ navigation, route }) => {
  const folder = route.params?.folder ?? 'inbox';
  const list = usePagedList(noteListStore, { folder });

  const header = (
    <View className="py-2">
      <UnsentNotes />
      <ChipRow
        label="Folder"
        options={FOLDERS}
        value={folder}
        onChange={(value) => navigation.setParams({ folder: value })}
      />
    </View>
  );

  return (
    <Screen
      title="Notes"
      actions={
        <IconButton variant="primary" icon="pencil" label="New note" onPress={openComposer} />
      }
    >
      <PagedList
        list={list}
        header={header}
        renderItem={(note) => (
          <NoteCard note={note} isIncoming={folder === 'inbox'} onPress={() => openNote(note)} />
        )}
        empty={{
          ...FOLDERS.find(({ value }) => value === folder).empty,
          action: { label: 'Write a note', icon: 'pencil', onPress: openComposer },
        }}
      />
    </Screen>
  );
};

export default NotesScreen;
