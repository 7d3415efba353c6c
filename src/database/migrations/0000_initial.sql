CREATE TABLE `description_cache` (
	`language` text NOT NULL,
	`title` text NOT NULL,
	`extract` text NOT NULL,
	`url` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	PRIMARY KEY(`language`, `title`)
);
--> statement-breakpoint
CREATE TABLE `region_areas` (
	`region_id` text NOT NULL,
	`place_id` integer NOT NULL,
	`names` text NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`radius_m` integer NOT NULL,
	PRIMARY KEY(`region_id`, `place_id`),
	FOREIGN KEY (`region_id`) REFERENCES `regions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `region_packs` (
	`region_id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`downloaded_at_ms` integer NOT NULL,
	FOREIGN KEY (`region_id`) REFERENCES `regions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `region_tiles` (
	`region_id` text NOT NULL,
	`tile_key` integer NOT NULL,
	PRIMARY KEY(`region_id`, `tile_key`),
	FOREIGN KEY (`region_id`) REFERENCES `regions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `regions` (
	`id` text PRIMARY KEY NOT NULL,
	`is_update_requested` integer DEFAULT false NOT NULL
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
