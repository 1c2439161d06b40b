-- Fails unless each count of the brussels-centre import is within 2% of its expected value.
DO $$
DECLARE
  result record;
BEGIN
  FOR result IN
    SELECT * FROM (VALUES
      ('active places', 7652, (SELECT count(*) FROM places WHERE status = 'active')),
      ('categories in use', 24, (SELECT count(DISTINCT category_id) FROM places)),
      ('measurements', 493, (SELECT count(*) FROM measurements)),
      ('addresses', 23479, (SELECT count(*) FROM addresses))
    ) AS counts (name, expected_count, actual_count)
  LOOP
    IF abs(result.actual_count - result.expected_count) > 0.02 * result.expected_count THEN
      RAISE EXCEPTION '%: expected %, got %', result.name, result.expected_count, result.actual_count;
    END IF;
    RAISE INFO '%: %', result.name, result.actual_count;
  END LOOP;
END $$;
