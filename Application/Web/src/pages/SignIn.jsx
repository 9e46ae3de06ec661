import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Navigate, useLocation} from 'react-router-dom';
import Banner from '../components/Banner.jsx';
import Brand from '../components/Brand.jsx';
import Field from '../components/Field.jsx';
import LanguagePicker from '../components/LanguagePicker.jsx';
import {useSession} from '../context/SessionContext.jsx';
import {formatError} from '../tools/format.js';
import './SignIn.css';

export default function SignIn() {
  const {t} = useTranslation();
  const {token, expired, signIn} = useSession();
  const {state} = useLocation();
  const {register, handleSubmit, setError, formState} = useForm();
  const {errors, isSubmitting} = formState;
  if (token) return <Navigate to={state?.from ?? '/'} replace />;

  const submit = account => signIn(account).catch(({code}) => setError('root', {type: code}));
  const field = name => ({
    label: t(`signIn.${name}`),
    error: errors[name],
    ...register(name, {required: 'required'}),
  });

  return (
    <main className="sign-in">
      <Brand />
      <form className="card stack" onSubmit={handleSubmit(submit)} noValidate>
        <h1>{t('signIn.title')}</h1>
        {expired && <Banner tone="warning">{t('errors.unauthorized')}</Banner>}
        <Field
          {...field('username')}
          autoComplete="username"
          autoCapitalize="none"
          maxLength={50}
          autoFocus
        />
        <Field {...field('password')} type="password" autoComplete="current-password" />
        {errors.root && <Banner>{formatError({code: errors.root.type})}</Banner>}
        <button className="button filled" disabled={isSubmitting}>
          {t('signIn.title')}
        </button>
        <p className="caption">{t('signIn.help')}</p>
      </form>
      <div>
        <LanguagePicker />
      </div>
    </main>
  );
}
