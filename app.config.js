/** app.json describes the release. An Android debug build also needs INTERNET, to load its JavaScript from Metro. */
module.exports = function configureVariant({ config }) {
    if (process.env.APP_VARIANT !== 'development') return config;
    const blockedPermissions = config.android.blockedPermissions.filter((name) => name !== 'android.permission.INTERNET');
    return { ...config, android: { ...config.android, blockedPermissions } };
};
