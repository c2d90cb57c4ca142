DROP TABLE "tests" CASCADE;--> statement-breakpoint
ALTER TABLE "backups" DROP COLUMN "profile";