CREATE TYPE "public"."purchase_status" AS ENUM('purchased', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TABLE "purchases" (
	"purchase_hash" text PRIMARY KEY NOT NULL,
	"store" "store" NOT NULL,
	"status" "purchase_status" NOT NULL,
	"status_at" timestamp with time zone NOT NULL,
	"entitlement_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"unacknowledged_play_token" text,
	CONSTRAINT "purchases_entitlement_token_unique" UNIQUE("entitlement_token")
);
--> statement-breakpoint
CREATE INDEX "purchases_unacknowledged_index" ON "purchases" USING btree ("unacknowledged_play_token") WHERE "purchases"."unacknowledged_play_token" is not null;