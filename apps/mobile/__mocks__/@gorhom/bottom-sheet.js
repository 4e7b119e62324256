/* global jest */
// The library's own mock has no portal and never reports a dismissal, which the app's sheets wait for.
const { useEffect, useImperativeHandle, useState } = require('react');
const { View } = require('react-native');
const { create } = require('zustand');

const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

/** A test sets it to false for a slow phone, where a sheet is presented but not yet laid out. */
const useLaidOut = create(() => true);

function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [presented, setPresented] = useState(false);
  const open = useLaidOut() && presented;
  useEffect(() => void (open && onChange(0)), [open, onChange]);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss: () => open && onDismiss(),
  }));
  return open && <Portal>{children}</Portal>;
}

module.exports = {
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetScrollView: View,
  setLaidOut: useLaidOut.setState,
};
