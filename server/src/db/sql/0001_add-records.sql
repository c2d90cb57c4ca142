CREATE TABLE "records" (
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"deleted" boolean NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "records_pkey" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "backups" RENAME COLUMN "digest" TO "change_token";--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;