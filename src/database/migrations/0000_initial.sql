CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
