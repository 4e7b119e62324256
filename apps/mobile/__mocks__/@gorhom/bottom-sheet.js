// The library's own mock never reports a dismissal, which the app's sheets wait for.
const { useImperativeHandle } = require('react');
const { View } = require('react-native');

function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return children;
}

module.exports = {
  BottomSheetModal,
  BottomSheetModalProvider: ({ children }) => children,
  BottomSheetScrollView: View,
};
