import { useRef } from 'react';
import { addProjectComment } from '../../store/projectStore';
import CommentComposer from '../comments/CommentComposer';
import CommentList from '../comments/CommentList';
import ScrollBody from '../common/ScrollBody';

const ProjectComments = ({ project }) => {
  const scrollRef = useRef(null);
  const scrollToNewest = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <>
      <ScrollBody ref={scrollRef} onContentSizeChange={scrollToNewest} onLayout={scrollToNewest}>
        <CommentList comments={project.comments} />
      </ScrollBody>
      <CommentComposer
        scopeId={project.id}
        readerIds={project.memberIds}
        onSubmit={(comment) => addProjectComment(project.id, comment)}
      />
    </>
  );
};

export default ProjectComments;
