ALTER TABLE "photos" ALTER COLUMN "thumbnail" DROP NOT NULL;--> statement-breakpoint
-- A JPEG does not compress, and PostgreSQL's attempt takes longer than the rest of the insert.
ALTER TABLE "photos" ALTER COLUMN "image" SET STORAGE EXTERNAL, ALTER COLUMN "thumbnail" SET STORAGE EXTERNAL;
