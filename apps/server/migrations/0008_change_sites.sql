ALTER TABLE "changes" ADD COLUMN "site_id" uuid;--> statement-breakpoint
CREATE INDEX "changes_site" ON "changes" USING btree ("org_id","site_id","sequence");