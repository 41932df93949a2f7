-- A member's latest submission. A resubmission replaces the row under a new id,
-- so a decision cannot apply to an image that the moderator did not see.
CREATE TABLE verifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  image_path text CHECK ((image_path IS NOT NULL) = (status = 'pending')),
  status review_status NOT NULL DEFAULT 'pending',
  reason text CHECK ((reason IS NOT NULL) = (status = 'rejected')),
  note text,
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz(3),
  submitted_at timestamptz(3) NOT NULL,
  -- The queue position, which outlives a submission that no moderator decided.
  queued_at timestamptz(3) NOT NULL
);

CREATE INDEX verifications_queue ON verifications (queued_at, id) WHERE status = 'pending';

CREATE TABLE verification_image_reads (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: the log outlives the submission.
  verification_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  moderator_id uuid NOT NULL REFERENCES users,
  read_at timestamptz(3) NOT NULL
);
