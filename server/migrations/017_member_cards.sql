-- The summaries that viewer_id may see, with what a card adds. The planner inlines the function.
CREATE FUNCTION member_cards(viewer_id uuid)
RETURNS TABLE (
  id uuid, member_number integer, nickname text, birth_date date, prefecture prefecture, gender gender,
  purpose purpose, is_verified boolean, avatar_hash text, stage relationship_stage, tags json, is_favorite boolean
)
LANGUAGE sql STABLE AS $$
  SELECT
    member_summaries.*,
    visible.stage,
    to_json(profiles.tags),
    EXISTS (SELECT FROM favorites WHERE favorites.user_id = viewer_id AND member_id = member_summaries.id)
  FROM member_summaries
  JOIN visible_members(viewer_id) AS visible USING (id)
  JOIN profiles ON profiles.user_id = id
$$;
