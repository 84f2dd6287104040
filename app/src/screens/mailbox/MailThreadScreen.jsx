import ConversationView from '../../components/mailbox/conversation/ConversationView';

const MailThreadScreen = ({ navigation, route }) => (
  <ConversationView mailId={route.params.id} onClose={navigation.goBack} />
);

export default MailThreadScreen;
