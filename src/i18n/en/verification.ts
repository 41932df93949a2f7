export default {
  title: 'Verify your age',
  guide: {
    title: 'One photo, and you can chat',
    accent: 'you can chat',
    message:
      'Japanese law asks us to check that you’re 18 or over. Other members never see your ID.',
    sampleLabel:
      'A sample ID with the document type, birth date, issuer and expiry date visible, and the photo and address covered',
    documentsTitle: 'Documents we accept',
    documents:
      'Driver’s license, passport, residence card, health insurance eligibility certificate, or My Number card.',
    maskingTitle: 'You can cover the rest',
    masking:
      'Your photo, name, address and document number can all be hidden in the next step.',
    privacyTitle: 'Deleted after the check',
    privacy:
      'The image is stored encrypted and deleted once we decide, or after 72 hours.',
  },
  sample: {
    documentType: 'SAMPLE ID · NOT VALID',
    address: 'Address',
    birthDate: '1 Apr 1999',
    issuer: 'Example City',
    expiryLabel: 'Expiry date',
    expiryDate: '31 December 2099',
    stamp: 'SPECIMEN',
  },
  requiredTitle: 'Keep these four visible',
  frontOnly: 'Using a My Number card? Send the front only, never the back.',
  requiredFields: {
    documentType: 'Document type',
    birthDate: 'Birth date',
    issuer: 'Issuer',
    validity: 'Issue or expiry date',
  },
  masking: {
    title: 'Cover what we don’t need',
    accent: 'don’t need',
    message: 'Drag black boxes over your photo and address.',
    image: 'Your ID photo',
    add: 'Add a box',
    undo: 'Undo',
    delete: 'Delete the selected box',
    replace: 'Use another photo',
    box: 'Box {{number}}',
    boxValue:
      '{{x}}% from the left, {{y}}% from the top, {{width}}% wide, {{height}}% tall',
    adjust: 'Adjust without dragging',
    actions: {
      left: 'Move left',
      right: 'Move right',
      up: 'Move up',
      down: 'Move down',
      wider: 'Make wider',
      narrower: 'Make narrower',
      taller: 'Make taller',
      shorter: 'Make shorter',
    },
    note: 'Boxes are applied on your phone before upload. Only our review staff see the image.',
    discardTitle: 'Leave without submitting?',
    discardMessage: 'Your photo and boxes won’t be kept.',
  },
  confirmation: {
    title: 'Is this ready to send?',
    accent: 'ready to send',
    message: 'This is exactly what our staff will see.',
    image: 'Your ID photo with the boxes applied',
    submit: 'Submit for review',
    edit: 'Edit boxes',
    uploading: 'Uploading your ID',
  },
  pending: {
    title: 'We’re checking your ID',
    accent: 'your ID',
    message:
      'We’ll notify you as soon as it’s done. Until then you can search, send requests and dress up.',
    submittedAt: 'Submitted {{time}}',
    replace: 'Send a different photo',
  },
  approved: {
    title: 'You’re verified',
    accent: 'verified',
    message:
      'You can now chat with your friends as much as you like. We’ve deleted the image of your ID.',
    openChats: 'Go to chats',
  },
  rejectedTitle: 'We couldn’t verify your age',
  reasons: {
    unreadable: 'The photo was too blurry or dark to read.',
    required_field_hidden:
      'One of the four required fields was hidden or cut off.',
    unsupported_document: 'We can’t accept this kind of document.',
    document_expired: 'The document has expired.',
    birth_date_mismatch: 'The birth date doesn’t match the one you registered.',
    underage: 'The document shows an age under 18.',
    expired:
      'Sorry, we didn’t get to it within 72 hours, so we deleted the image. Send it again and you keep your place in line.',
    other: 'We couldn’t confirm your age from this photo.',
  },
  errors: {
    already_verified: 'Your age is already verified.',
    capture_failed: 'We couldn’t prepare the image. Please try again.',
  },
};
