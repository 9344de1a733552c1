import {Text, TextInput} from 'react-native';

import type {DatePickerProps} from '../../../src/adapters/DatePicker';
import type {PdfViewerProps} from '../../../src/adapters/PdfViewer';
import type {WebViewerProps} from '../../../src/adapters/WebViewer';

/** `fireEvent.changeText(screen.getByTestId('date-picker'), '2015-03-09')` picks a date. */
export function StubDatePicker({value, onChange, onClose}: DatePickerProps) {
  function pickDate(date: string): void {
    onChange(date);
    onClose();
  }

  return (
    <TextInput testID="date-picker" value={value} onChangeText={pickDate} />
  );
}

export function StubPdfViewer({uri, accessibilityLabel}: PdfViewerProps) {
  return (
    <Text testID="pdf-viewer" accessibilityLabel={accessibilityLabel}>
      {uri}
    </Text>
  );
}

export function StubWebViewer({html, accessibilityLabel}: WebViewerProps) {
  return (
    <Text testID="web-viewer" accessibilityLabel={accessibilityLabel}>
      {html}
    </Text>
  );
}
