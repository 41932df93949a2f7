-- What any member may see of another, with the birth date in place of the age.
-- It applies no visibility rule: join it with visible_members.
CREATE VIEW member_summaries AS
SELECT
  users.id, member_number, nickname, birth_date, prefecture, gender, purpose,
  verification = 'approved' AS is_verified,
  avatars.image_hash AS avatar_hash
FROM users
LEFT JOIN avatars ON avatars.user_id = users.id;
