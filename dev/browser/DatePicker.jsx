import { format, parse } from 'date-fns';
import { useState } from 'react';
import PickerPanel from '../../app/src/components/fields/PickerPanel';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { width: '100%', padding: 12, borderRadius: 12, fontSize: 16 };

const DatePicker = ({ mode, label, initialValue, onConfirm, onCancel }) => {
  const [text, setText] = useState(format(initialValue, PATTERNS[mode]));
  const confirmValue = () => onConfirm(parse(text, PATTERNS[mode], initialValue));
  return (
    <PickerPanel onConfirm={text ? confirmValue : onCancel} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={`Pick ${label}`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </PickerPanel>
  );
};

export default DatePicker;
