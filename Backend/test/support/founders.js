/** Gives out every number up to `total`. The last `named` of them go to members "Backer <number>". */
export const fillWall = (database, total, named = 0) =>
  database.query(
    `WITH backers AS (
       SELECT gen_random_uuid() AS id, n FROM generate_series($1::int - $2::int + 1, $1) n
     ), added AS (
       INSERT INTO accounts (id, address_hash, address_wrapped) SELECT id, id, '' FROM backers
     ), named AS (
       INSERT INTO users (id, username, display_name, founder_number)
       SELECT id, 'backer' || n, 'Backer ' || n, n FROM backers
     )
     UPDATE founder_count SET given = $1`,
    [total, named],
  );
