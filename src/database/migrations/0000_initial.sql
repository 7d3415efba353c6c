CREATE TABLE `description_cache` (
	`language` text NOT NULL,
	`title` text NOT NULL,
	`extract` text NOT NULL,
	`url` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	PRIMARY KEY(`language`, `title`)
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `terrain_tiles` (
	`z` integer NOT NULL,
	`x` integer NOT NULL,
	`y` integer NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`bytes` blob NOT NULL,
	PRIMARY KEY(`z`, `x`, `y`)
);
