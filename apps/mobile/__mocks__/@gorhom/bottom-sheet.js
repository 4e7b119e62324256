// The library's own mock never reports an arrival or a closing, which the app's sheets wait for.
const { useEffect, useImperativeHandle } = require('react');
const { View } = require('react-native');
const { create } = require('zustand');

/** A test sets it to false for a slow phone, where a sheet is mounted but not yet laid out. */
const useLaidOut = create(() => true);

function BottomSheet({ ref, onChange, onClose, children }) {
  const open = useLaidOut();
  useEffect(() => void (open && onChange(0)), [open, onChange]);
  useImperativeHandle(ref, () => ({ forceClose: () => open && onClose() }));
  return open && children;
}

module.exports = {
  __esModule: true,
  default: BottomSheet,
  BottomSheetScrollView: View,
  setLaidOut: useLaidOut.setState,
};
