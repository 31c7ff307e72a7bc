// A phone's camera reads QR codes by itself.
export const prepareQrDecoder = null;
