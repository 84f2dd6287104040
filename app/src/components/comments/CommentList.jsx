import { View } from 'react-native';
import { useDirectory } from '../../store/directoryStore';
import { formatInstant } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import LinkedText from '../common/LinkedText';

const CommentList = ({ comments }) => {
  const { getMember } = useDirectory();
  return (
    <Card title="Comments">
      {comments.length === 0 ? (
        <AppText tone="secondary">No comments yet. Type @ to bring someone in.</AppText>
      ) : null}
      {comments.map(({ id, authorId, text, mentionIds, createdAt }) => (
        <View key={id} className="flex-row gap-3">
          <Avatar name={getMember(authorId).name} size="small" />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="strong" className="shrink">
                {getMember(authorId).name}
              </AppText>
              <AppText variant="meta">{formatInstant(createdAt)}</AppText>
            </View>
            <LinkedText variant="body" text={text} mentionedMembers={mentionIds.map(getMember)} />
          </View>
        </View>
      ))}
    </Card>
  );
};

export default CommentList;
