import ConversationView from '../../components/mail/conversation/ConversationView';

const MailThreadScreen = ({ navigation, route }) => (
  <ConversationView mailId={route.params.id} onClose={navigation.goBack} />
);

export default MailThreadScreen;
