const bottomSheetMock = require('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = require('@gorhom/portal');
const { createElement, useImperativeHandle } = require('react');

function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  return createElement(Portal, null, children);
}

// The library's mock renders a sheet inside its screen, which `SheetUnderlay` hides.
module.exports = { ...bottomSheetMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
