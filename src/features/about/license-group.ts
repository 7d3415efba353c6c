export interface LicensedPackage {
  name: string;
  copyrightLines: string[];
}

/** One entry of licenses.generated.json, which `npm run generate-licenses` writes. */
export interface LicenseGroup {
  /** The SPDX identifier. */
  licenseId: string;
  licenseName: string;
  licenseText: string;
  packages: LicensedPackage[];
}
